use super::models::{GenerateRoutineRequest, SkinType};
use super::rules::{ContraindicationRule, Limits, Product, Rules};
use super::sensitivities::{Sensitivity, SensitivityIndex};

/// Why a product is unavailable to a person.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Exclusion<'a> {
    Contraindication,
    /// Holds the sensitivity as typed.
    Sensitivity(&'a str),
    /// The product's `avoid_with` names one of the person's contraindications.
    Precaution,
    ReactiveSkin,
    SkinType,
}

/// Everything in a request that rules products out.
pub struct Restrictions<'a> {
    request: &'a GenerateRoutineRequest,
    is_reactive: bool,
    pub contraindications: Vec<&'a ContraindicationRule>,
    pub sensitivities: Vec<Sensitivity<'a>>,
    pub limits: Limits,
}

impl<'a> Restrictions<'a> {
    pub fn new(
        rules: &'a Rules,
        index: &'a SensitivityIndex,
        request: &'a GenerateRoutineRequest,
    ) -> Self {
        let selection = &rules.selection;
        let is_reactive = request.skin_type == SkinType::Sensitive
            || !request.concerns.is_disjoint(&selection.reactive_concerns);
        let contraindications: Vec<_> = request
            .contraindications
            .iter()
            .map(|contraindication| &rules.contraindications[contraindication])
            .collect();
        let sensitivities = request
            .sensitivities
            .iter()
            .filter(|text| !text.trim().is_empty())
            .map(|text| index.resolve_sensitivity(text))
            .collect();
        let mut limits = if is_reactive {
            selection.reactive_limits
        } else {
            selection.limits
        };
        limits.max_strong_count = contraindications
            .iter()
            .filter_map(|rule| rule.max_strong_count)
            .fold(limits.max_strong_count, usize::min);
        Self {
            request,
            is_reactive,
            contraindications,
            sensitivities,
            limits,
        }
    }

    pub fn find_exclusion(&self, product: &Product) -> Option<Exclusion<'a>> {
        let is_omitted_by =
            |rule: &&ContraindicationRule| !rule.omits.is_disjoint(&product.classes);
        let skin_types = product.skin_types.as_ref();
        if self.contraindications.iter().any(is_omitted_by) {
            Some(Exclusion::Contraindication)
        } else if let Some(sensitivity) = self
            .sensitivities
            .iter()
            .find(|item| item.covers_product(product))
        {
            Some(Exclusion::Sensitivity(sensitivity.text))
        } else if !product
            .avoid_with
            .is_disjoint(&self.request.contraindications)
        {
            Some(Exclusion::Precaution)
        } else if self.is_reactive && product.is_harsh_on_reactive_skin {
            Some(Exclusion::ReactiveSkin)
        } else if skin_types.is_some_and(|types| !types.contains(&self.request.skin_type)) {
            Some(Exclusion::SkinType)
        } else {
            None
        }
    }

    pub fn allows_product(&self, product: &Product) -> bool {
        self.find_exclusion(product).is_none()
    }
}

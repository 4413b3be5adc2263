//! The schema of `data/routine-rules.json`. `docs/routines.md` describes each field.

use std::collections::{BTreeMap, BTreeSet};

use anyhow::{Context, ensure};
use label_parser::Ingredient;
use serde::Deserialize;

use super::models::{Concern, Contraindication, SkinType, TimeOfDay};
use super::sensitivities::build_search_text;

pub const EVERY_DAY: [usize; 7] = [0, 1, 2, 3, 4, 5, 6];

#[derive(Deserialize)]
pub struct Rules {
    classes: BTreeMap<String, ActiveClass>,
    pub contraindications: BTreeMap<Contraindication, ContraindicationRule>,
    conflicts: Vec<Conflict>,
    pub selection: SelectionRules,
    pub cleansers: Vec<Product>,
    pub moisturizers: Vec<Product>,
    pub sunscreens: Vec<Product>,
    pub treatments: Vec<Treatment>,
    pub botanicals: Vec<Treatment>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct ActiveClass {
    ingredients: Vec<String>,
    groups: Vec<String>,
    main_functions: Vec<String>,
    includes: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ContraindicationRule {
    pub omits: BTreeSet<String>,
    pub max_strong_count: Option<usize>,
    pub note: String,
}

#[derive(Deserialize)]
struct Conflict {
    classes: [String; 2],
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SelectionRules {
    pub stated_concern_weight: f64,
    pub skin_type_concern_weight: f64,
    pub skin_type_concerns: BTreeMap<SkinType, Vec<Concern>>,
    pub min_analysis_score: u8,
    pub analysis_concerns: AnalysisConcerns,
    pub weight_reduction_per_benefit: f64,
    pub min_treatment_score: f64,
    pub max_treatments_per_time: usize,
    pub max_botanical_count: usize,
    pub days_between_strong_starts: usize,
    pub reactive_concerns: BTreeSet<Concern>,
    pub limits: Limits,
    pub reactive_limits: Limits,
}

#[derive(Deserialize)]
pub struct AnalysisConcerns {
    pub congestion: Concern,
    pub photodamage: Concern,
    pub aging: Concern,
}

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Limits {
    pub max_treatment_count: usize,
    pub max_strong_count: usize,
    pub first_strong_start_day: usize,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub name: String,
    pub action: String,
    pub actives: Vec<String>,
    pub reason: String,
    pub instructions: String,
    /// `None` means every skin type.
    pub skin_types: Option<Vec<SkinType>>,
    pub for_concern: Option<Concern>,
    #[serde(default)]
    pub avoid_with: BTreeSet<Contraindication>,
    #[serde(default)]
    pub is_harsh_on_reactive_skin: bool,
    /// The ids of the classes of `actives`, set by `Rules::parse`.
    #[serde(skip)]
    pub classes: BTreeSet<String>,
    /// `name` normalized, set by `Rules::parse`.
    #[serde(skip)]
    pub search_text: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Treatment {
    #[serde(flatten)]
    pub product: Product,
    /// From 1 (some help) to 3 (a first choice).
    pub benefits: BTreeMap<Concern, f64>,
    /// In order of preference.
    pub times: Vec<TimeOfDay>,
    #[serde(default = "list_every_day")]
    pub weekdays: Vec<usize>,
    /// Lower layers are applied first.
    pub layer: u8,
    /// A draft has at most one treatment of a family.
    pub family: Option<String>,
    #[serde(default)]
    pub is_strong: bool,
}

fn list_every_day() -> Vec<usize> {
    EVERY_DAY.to_vec()
}

impl ActiveClass {
    fn contains(&self, ingredient: &Ingredient, classes: &BTreeMap<String, Self>) -> bool {
        let main_function = ingredient.functions.first();
        self.ingredients.contains(&ingredient.inci)
            || self.groups.iter().any(|id| ingredient.groups.contains(id))
            || main_function.is_some_and(|id| self.main_functions.contains(id))
            || self
                .includes
                .iter()
                .any(|id| classes[id].contains(ingredient, classes))
    }
}

impl Rules {
    /// Fails on a name that refers to nothing, because a misspelling would disable a safety rule.
    pub fn parse(json: &str, library: &[Ingredient]) -> anyhow::Result<Self> {
        let mut rules: Self = serde_json::from_str(json)?;
        rules.validate_safety_rules(library)?;
        rules.validate_catalog()?;
        rules.index_products(library)?;
        Ok(rules)
    }

    pub fn has_conflict(&self, first: &Product, second: &Product) -> bool {
        self.conflicts.iter().any(
            |Conflict {
                 classes: [left, right],
             }| {
                (first.classes.contains(left) && second.classes.contains(right))
                    || (first.classes.contains(right) && second.classes.contains(left))
            },
        )
    }

    fn validate_safety_rules(&self, library: &[Ingredient]) -> anyhow::Result<()> {
        for key in Contraindication::ALL {
            ensure!(
                self.contraindications.contains_key(&key),
                "missing rule: contraindication={key:?}"
            );
        }
        let omitted_ids = self.contraindications.values().flat_map(|rule| &rule.omits);
        let conflicting_ids = self.conflicts.iter().flat_map(|conflict| &conflict.classes);
        let included_ids = self.classes.values().flat_map(|class| &class.includes);
        for id in omitted_ids.chain(conflicting_ids).chain(included_ids) {
            ensure!(self.classes.contains_key(id), "undefined class: id={id}");
        }
        for inci in self.classes.values().flat_map(|class| &class.ingredients) {
            find_ingredient(library, inci)?;
        }
        Ok(())
    }

    fn validate_catalog(&self) -> anyhow::Result<()> {
        for options in [&self.cleansers, &self.moisturizers, &self.sunscreens] {
            ensure!(
                options.last().is_some_and(|last| last.actives.is_empty()),
                "cleansers, moisturizers and sunscreens must each end with a product without actives"
            );
        }
        for treatment in self.treatments.iter().chain(&self.botanicals) {
            let are_weekdays_valid = treatment.weekdays.iter().all(|day| EVERY_DAY.contains(day));
            ensure!(
                are_weekdays_valid && !treatment.times.is_empty(),
                "invalid times or weekdays: name={}",
                treatment.product.name
            );
        }
        Ok(())
    }

    fn index_products(&mut self, library: &[Ingredient]) -> anyhow::Result<()> {
        let treatments = self.treatments.iter_mut().chain(&mut self.botanicals);
        let products = treatments
            .map(|treatment| &mut treatment.product)
            .chain(&mut self.cleansers)
            .chain(&mut self.moisturizers)
            .chain(&mut self.sunscreens);
        for product in products {
            product.search_text = build_search_text(&product.name);
            for inci in &product.actives {
                let ingredient = find_ingredient(library, inci)?;
                let class_ids = self
                    .classes
                    .iter()
                    .filter(|(_, class)| class.contains(ingredient, &self.classes))
                    .map(|(id, _)| id.clone());
                product.classes.extend(class_ids);
            }
        }
        Ok(())
    }
}

fn find_ingredient<'a>(library: &'a [Ingredient], inci: &str) -> anyhow::Result<&'a Ingredient> {
    library
        .iter()
        .find(|ingredient| ingredient.inci == inci)
        .with_context(|| format!("ingredient is not in the library: inci={inci}"))
}

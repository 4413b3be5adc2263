use std::str::FromStr;

use lettre::Address;
use lettre::message::Mailbox;

use crate::error::ApiError;

/// RFC 5321, section 4.5.3.1.
const MAX_EMAIL_BYTES: usize = 254;

/// A valid address, trimmed and in lower case. It has no `Debug` or `Display`, to stay out of logs.
#[derive(Clone)]
pub struct Email(Address);

#[derive(Debug, thiserror::Error)]
#[error("expected an address of the form name@example.com")]
pub struct InvalidEmail;

impl Email {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn address(&self) -> &Address {
        &self.0
    }
}

impl FromStr for Email {
    type Err = InvalidEmail;

    fn from_str(text: &str) -> Result<Self, InvalidEmail> {
        let normalized = text.trim().to_lowercase();
        // Quoted names and IP literals would give one mailbox several spellings, each with its own limits.
        if normalized.len() > MAX_EMAIL_BYTES || normalized.contains(['"', '[', '<']) {
            return Err(InvalidEmail);
        }
        let mailbox: Mailbox = normalized.parse().map_err(|_| InvalidEmail)?;
        if !mailbox.email.domain().contains('.') {
            return Err(InvalidEmail);
        }
        Ok(Self(mailbox.email))
    }
}

impl From<InvalidEmail> for ApiError {
    fn from(_: InvalidEmail) -> Self {
        Self::unprocessable(
            "invalid_email",
            "Enter an email address like name@example.com.",
        )
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn letter_case_and_surrounding_space_do_not_change_an_address(
            address in r"[a-z0-9]{1,8}([.+_'-][a-z0-9]{1,8}){0,2}@([a-z]{1,8}\.){1,2}[a-z]{2,6}",
            padding in "[ \t\n\u{a0}]{0,3}",
        ) {
            let typed_text = format!("{padding}{}{padding}", address.to_uppercase());

            let email: Email = typed_text.parse()?;

            prop_assert_eq!(email.as_str(), address);
        }
    }
}

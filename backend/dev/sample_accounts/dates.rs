use chrono::{Local, NaiveDate, SecondsFormat, TimeDelta, Utc};

/// `day_offset` counts from today, and is negative in the past.
pub fn get_date(day_offset: i64) -> NaiveDate {
    Local::now().date_naive() + TimeDelta::days(day_offset)
}

/// Returns the current time of day at `day_offset`, in the app's timestamp format.
pub fn format_timestamp(day_offset: i64) -> String {
    (Utc::now() + TimeDelta::days(day_offset)).to_rfc3339_opts(SecondsFormat::Millis, true)
}

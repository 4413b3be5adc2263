//! Reading time and course hours, by the NASBA word count formula for self-study.

const WORDS_PER_MINUTE: usize = 180;
const MINUTES_PER_QUESTION: f64 = 1.85;
const QUESTIONS_PER_QUIZ: f64 = 20.0;
const MINUTES_PER_CREDIT_HOUR: f64 = 50.0;
const QUARTERS_PER_HOUR: f64 = 4.0;

/// Skips tokens that are only Markdown syntax, such as `##`, `|` and `[!TIP]`.
pub fn count_words(markdown: &str) -> usize {
    markdown
        .split_whitespace()
        .filter(|token| token.contains(char::is_alphanumeric) && !token.starts_with("[!"))
        .count()
}

pub fn calculate_reading_minutes(markdown: &str) -> usize {
    count_words(markdown).div_ceil(WORDS_PER_MINUTE).max(1)
}

/// Rounds down to a quarter of an hour.
pub fn calculate_course_hours(word_count: usize) -> f64 {
    let reading_minutes = word_count as f64 / WORDS_PER_MINUTE as f64;
    let quiz_minutes = MINUTES_PER_QUESTION * QUESTIONS_PER_QUIZ;
    ((reading_minutes + quiz_minutes) / MINUTES_PER_CREDIT_HOUR * QUARTERS_PER_HOUR).floor()
        / QUARTERS_PER_HOUR
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn markdown_syntax_is_not_counted_as_words() {
        assert_eq!(
            count_words("## Two words\n\n> [!TIP] Three\n\n| four | --- |"),
            4
        );
    }

    #[test]
    fn course_hours_round_down_to_a_quarter() {
        assert_eq!([4589, 4590].map(calculate_course_hours), [1.0, 1.25]);
    }
}

//! Classifies the punctuation between two words.

/// What separates a word from the previous one, from weakest to strongest.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Boundary {
    /// A space or a hyphen, as inside a name.
    Space,
    /// Separates synonyms ("Aqua/Water") or the parts of one name ("Caprylic/Capric").
    Slash,
    /// A line break, a bracket or a stray mark, which may or may not end a name.
    Soft,
    /// A comma, a semicolon or a bullet.
    Separator,
    Colon,
    /// A period or an empty line.
    Sentence,
}

pub fn classify_gap(gap: &str) -> Boundary {
    let line_break_count = count_line_breaks(gap);
    let is_hyphenation = gap.trim_end() == "-" && line_break_count > 0;
    let is_blank = !gap.is_empty() && gap.bytes().all(|byte| matches!(byte, b' ' | b'_'));
    if is_hyphenation || is_blank || matches!(gap, "-" | "'") {
        Boundary::Space
    } else if gap.contains([',', ';', '|']) {
        Boundary::Separator
    } else if gap.contains(':') {
        Boundary::Colon
    } else if gap.contains(['.', '!']) && !gap.contains('/') || line_break_count > 1 {
        Boundary::Sentence
    } else if has_isolated_mark(gap)
        || gap.contains(['=', '\t'])
        || gap.contains("\n-")
        || gap.contains("+/-")
    {
        Boundary::Separator
    } else if gap.contains(['/', '\\']) {
        Boundary::Slash
    } else {
        Boundary::Soft
    }
}

/// Matches a dash, or a symbol that OCR returns for a bullet, with whitespace on both sides.
fn has_isolated_mark(gap: &str) -> bool {
    gap.as_bytes()
        .windows(3)
        .any(|window| b"-+*~".contains(&window[1]) && window.trim_ascii().len() == 1)
}

/// Counts LF, CRLF and CR line endings alike.
pub fn count_line_breaks(gap: &str) -> usize {
    gap.matches('\n').count().max(gap.matches('\r').count())
}

//! House numbers, which are text: `81 A`, `1016-18`, `15;17;19`.

const MAX_HOUSE_NUMBER_LENGTH: usize = 16;

/// Equal for `81A` and `81 a`. The space sorts `12 a` directly after `12`, before `120`.
pub fn create_house_number_key(house_number: &str) -> String {
    let compact = house_number.to_lowercase().replace(' ', "");
    let digit_count = compact.bytes().take_while(u8::is_ascii_digit).count();
    let (digits, suffix) = compact.split_at(digit_count);
    format!("{} {suffix}", digits.trim_start_matches('0'))
        .trim()
        .to_owned()
}

/// A letter, a fraction or a word such as `bis` that belongs to the number before it.
pub fn is_house_number_suffix(word: &str) -> bool {
    word.chars().count() == 1 && word.chars().all(char::is_alphabetic)
        || matches!(word.to_lowercase().as_str(), "bis" | "ter" | "1/2" | "½")
}

/// The numbers in a source's column, without placeholders and without a street name that follows.
pub fn parse_house_numbers(column: &str) -> Vec<String> {
    column
        .replace(" - ", "-")
        .split([';', ','])
        .filter_map(parse_house_number)
        .collect()
}

fn parse_house_number(text: &str) -> Option<String> {
    let words: Vec<&str> = text.split_whitespace().collect();
    let house_number = match words[..] {
        [number, suffix] if is_house_number_suffix(suffix) => format!("{number} {suffix}"),
        [number, ..] => number.to_owned(),
        [] => return None,
    };
    let has_nonzero_digit = house_number.bytes().any(|byte| matches!(byte, b'1'..=b'9'));
    (has_nonzero_digit && house_number.len() <= MAX_HOUSE_NUMBER_LENGTH).then_some(house_number)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn create_house_number_key_ignores_case_and_spaces() {
        assert_eq!(
            ["81A", "81 a"].map(create_house_number_key),
            ["81 a", "81 a"]
        );
    }

    #[test]
    fn parse_house_numbers_splits_a_list() {
        assert_eq!(parse_house_numbers("15;17; 19 A"), ["15", "17", "19 A"]);
    }

    #[test]
    fn parse_house_numbers_drops_a_street_name() {
        assert_eq!(parse_house_numbers("1016-18 WILLOW AVE"), ["1016-18"]);
    }

    #[test]
    fn parse_house_numbers_drops_placeholders() {
        assert!(parse_house_numbers("0; END WILLOW AV").is_empty());
    }
}

//! Turns names into the lower-case ASCII words that are indexed and searched.

/// Each group is one word in its written forms. Indexing every form lets a query use any of them.
const SYNONYM_GROUPS: &[&[&str]] = &[
    &["alley", "aly"],
    &["avenue", "ave", "av"],
    &["avenida", "avda", "av"],
    &["boulevard", "blvd", "bd"],
    &["circle", "cir"],
    &["close", "cl"],
    &["court", "ct"],
    &["crescent", "cres"],
    &["drive", "dr"],
    &["east", "e"],
    &["fort", "ft"],
    &["gardens", "gdns"],
    &["highway", "hwy"],
    &["junior", "jr"],
    &["lane", "ln"],
    &["mount", "mt"],
    &["north", "n"],
    &["northeast", "ne"],
    &["northwest", "nw"],
    &["parkway", "pkwy"],
    &["place", "pl"],
    &["road", "rd"],
    &["route", "rte"],
    &["saint", "st"],
    &["sankt", "st"],
    &["south", "s"],
    &["southeast", "se"],
    &["southwest", "sw"],
    &["square", "sq"],
    &["strasse", "str"],
    &["street", "st"],
    &["terrace", "ter"],
    &["trail", "trl"],
    &["way", "wy"],
    &["west", "w"],
];

const ORDINALS: [&str; 19] = [
    "first",
    "second",
    "third",
    "fourth",
    "fifth",
    "sixth",
    "seventh",
    "eighth",
    "ninth",
    "tenth",
    "eleventh",
    "twelfth",
    "thirteenth",
    "fourteenth",
    "fifteenth",
    "sixteenth",
    "seventeenth",
    "eighteenth",
    "nineteenth",
];

/// From twenty to ninety, without the ending "y" or "ieth".
const TENS_STEMS: [&str; 8] = [
    "twent", "thirt", "fort", "fift", "sixt", "sevent", "eight", "ninet",
];

/// The result holds only `a-z` and `0-9`, so it needs no quoting in a `tsvector` or `tsquery`.
pub fn split_words(text: &str) -> Vec<String> {
    deunicode::deunicode(text)
        .to_ascii_lowercase()
        .replace('\'', "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

pub fn is_abbreviation(word: &str) -> bool {
    SYNONYM_GROUPS
        .iter()
        .any(|group| group[1..].contains(&word))
}

/// The number of `5th` or `21st`.
pub fn parse_numeric_ordinal(word: &str) -> Option<usize> {
    ["st", "nd", "rd", "th"]
        .iter()
        .find_map(|suffix| word.strip_suffix(suffix)?.parse().ok())
}

/// Every form in which the words of `name` can be typed.
pub fn expand_words(name: &str) -> Vec<String> {
    let words = split_words(name);
    let mut forms = words.clone();
    for (index, word) in words.iter().enumerate() {
        let groups = SYNONYM_GROUPS
            .iter()
            .filter(|group| group.contains(&word.as_str()));
        forms.extend(groups.flat_map(|group| group.iter().map(|&form| form.to_owned())));
        if word.len() > 3 && word.ends_with("str") {
            forms.push(format!("{word}asse"));
        }
        let previous_word = index
            .checked_sub(1)
            .map(|previous| words[previous].as_str());
        if let Some(number) =
            parse_numeric_ordinal(word).or(parse_spelled_ordinal(previous_word, word))
        {
            forms.extend(list_ordinal_forms(number));
        }
    }
    forms.sort_unstable();
    forms.dedup();
    forms
}

fn parse_spelled_ordinal(previous_word: Option<&str>, word: &str) -> Option<usize> {
    let parse_tens = |word: &str, ending| {
        let stem = word.strip_suffix(ending)?;
        TENS_STEMS
            .iter()
            .position(|&candidate| candidate == stem)
            .map(|index| (index + 2) * 10)
    };
    match ORDINALS.iter().position(|&ordinal| ordinal == word) {
        Some(index) => Some(
            index
                + 1
                + previous_word
                    .and_then(|word| parse_tens(word, "y"))
                    .unwrap_or(0),
        ),
        None => parse_tens(word, "ieth"),
    }
}

fn list_ordinal_forms(number: usize) -> Vec<String> {
    let suffix = match (number % 100, number % 10) {
        (11..=13, _) => "th",
        (_, 1) => "st",
        (_, 2) => "nd",
        (_, 3) => "rd",
        _ => "th",
    };
    let mut forms = vec![number.to_string(), format!("{number}{suffix}")];
    match (number, number % 10) {
        (1..=19, _) => forms.push(ORDINALS[number - 1].to_owned()),
        (20..=99, 0) => forms.push(format!("{}ieth", TENS_STEMS[number / 10 - 2])),
        (20..=99, unit) => {
            forms.extend([
                format!("{}y", TENS_STEMS[number / 10 - 2]),
                ORDINALS[unit - 1].to_owned(),
            ]);
        }
        _ => {}
    }
    forms
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    #[test]
    fn split_words_removes_accents_case_and_apostrophes() {
        assert_eq!(
            split_words("Städtle O’Brien-Straße"),
            ["stadtle", "obrien", "strasse"]
        );
    }

    #[test]
    fn expand_words_adds_the_numeric_form_of_a_spelled_ordinal() {
        assert_eq!(
            expand_words("SIXTY-FIFTH"),
            ["65", "65th", "fifth", "sixty"]
        );
    }

    #[test]
    fn expand_words_adds_the_spelled_form_of_a_numeric_ordinal() {
        assert_eq!(expand_words("12th"), ["12", "12th", "twelfth"]);
    }

    #[test]
    fn expand_words_adds_the_forms_of_an_abbreviation() {
        assert_eq!(expand_words("Mill Rd"), ["mill", "rd", "road"]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: proptest::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn expand_words_yields_only_letters_and_digits(name in ".*") {
            for word in expand_words(&name) {
                prop_assert!(word.bytes().all(|byte| byte.is_ascii_lowercase() || byte.is_ascii_digit()));
            }
        }
    }
}

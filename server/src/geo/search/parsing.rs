//! Reads typed text as a house number and words.

use crate::geo::house_number::{create_house_number_key, is_house_number_suffix};
use crate::geo::words::{is_abbreviation, parse_numeric_ordinal, split_words};

const MAX_WORD_COUNT: usize = 10;
const MAX_HOUSE_NUMBER_CANDIDATES: usize = 2;
const MIN_PREFIX_DIGIT_COUNT: usize = 3;
const UNIT_DESIGNATORS: &[&str] = &["#", "apartment", "apt", "apt.", "flat", "suite", "unit"];

/// One reading of the text.
#[derive(Clone, Debug)]
pub struct ParsedQuery {
    /// Empty when this reading has no house number.
    pub house_number_key: String,
    pub terms: Vec<Term>,
}

#[derive(Clone, Debug)]
pub struct Term {
    pub word: String,
    pub is_prefix: bool,
    /// A street need not match an optional term, but ranks higher if it does.
    pub is_optional: bool,
    /// Indexed words, or prefixes of them, one typo away.
    pub corrections: Vec<String>,
}

/// The readings of `text`, likeliest first: a number can be the house's, the street's or a postcode.
pub fn parse_queries(text: &str) -> Vec<ParsedQuery> {
    let tokens = split_tokens(text);
    let mut queries = Vec::new();
    let number_indexes = (0..tokens.len()).filter(|&index| can_be_house_number(&tokens[index]));
    for index in number_indexes.take(MAX_HOUSE_NUMBER_CANDIDATES) {
        if tokens
            .get(index + 1)
            .is_some_and(|token| is_house_number_suffix(token))
        {
            queries.push(build_query(&tokens, index..index + 2));
        }
        queries.push(build_query(&tokens, index..index + 1));
    }
    queries.push(build_query(&tokens, 0..0));
    queries.retain(ParsedQuery::is_selective);
    queries
}

/// Splits at spaces and commas, and drops a unit such as `Apt 3` or `#3`.
fn split_tokens(text: &str) -> Vec<String> {
    let lower_case = text.to_lowercase().replace(',', " ").replace('#', " # ");
    let mut remaining = lower_case.split_whitespace().peekable();
    let mut tokens = Vec::new();
    while let Some(token) = remaining.next() {
        let is_unit_number =
            |next: &&str| next.len() == 1 || next.contains(|c: char| c.is_ascii_digit());
        if !(UNIT_DESIGNATORS.contains(&token) && remaining.next_if(is_unit_number).is_some()) {
            tokens.push(token.to_owned());
        }
    }
    tokens
}

fn can_be_house_number(token: &str) -> bool {
    token.starts_with(|character: char| character.is_ascii_digit())
        && parse_numeric_ordinal(token).is_none()
}

fn build_query(tokens: &[String], number_range: std::ops::Range<usize>) -> ParsedQuery {
    let other_tokens = [&tokens[..number_range.start], &tokens[number_range.end..]].concat();
    let mut words = split_words(&other_tokens.join(" "));
    words.truncate(MAX_WORD_COUNT);
    let word_count = words.len();
    let terms = words.into_iter().enumerate().map(|(index, word)| {
        // As prefixes, "st" and short numbers match a large share of all streets.
        let is_prefix = if word.bytes().all(|byte| byte.is_ascii_digit()) {
            word.len() >= MIN_PREFIX_DIGIT_COUNT && index + 1 == word_count
        } else {
            index + 1 == word_count || !is_abbreviation(&word)
        };
        Term {
            word,
            is_prefix,
            is_optional: false,
            corrections: Vec::new(),
        }
    });
    ParsedQuery {
        house_number_key: create_house_number_key(&tokens[number_range].concat()),
        terms: terms.collect(),
    }
}

impl ParsedQuery {
    fn is_selective(&self) -> bool {
        let words = self.terms.iter().map(|term| &term.word);
        words
            .flat_map(|word| word.bytes())
            .filter(u8::is_ascii_alphabetic)
            .count()
            >= 2
    }

    /// The same query with only its first three, two or one words required.
    pub fn list_shorter_queries(&self) -> Vec<Self> {
        if self.house_number_key.is_empty() {
            return Vec::new();
        }
        let shorten = |required_count: usize| {
            let mut query = self.clone();
            query.terms[required_count..]
                .iter_mut()
                .for_each(|term| term.is_optional = true);
            query
        };
        let has_distinctive_word = |&required_count: &usize| {
            self.terms[..required_count]
                .iter()
                .any(|term| term.word.len() > 2 && !is_abbreviation(&term.word))
        };
        (1..self.terms.len().min(4))
            .rev()
            .filter(has_distinctive_word)
            .map(shorten)
            .collect()
    }

    /// Every required term must match, and one of them must match the street's name.
    pub fn format_tsquery(&self) -> String {
        let format_terms = |weight: &str, operator: &str| {
            let required_terms = self.terms.iter().filter(|term| !term.is_optional);
            required_terms
                .map(|term| term.format_tsquery(weight))
                .collect::<Vec<_>>()
                .join(operator)
        };
        match self.terms.len() {
            1 => format_terms("A", ""),
            _ => format!(
                "{} & ({})",
                format_terms("ABCD", " & "),
                format_terms("A", " | ")
            ),
        }
    }
}

impl Term {
    fn format_tsquery(&self, weight: &str) -> String {
        let prefix_marker = if self.is_prefix { "*" } else { "" };
        let forms = std::iter::once(&self.word).chain(&self.corrections);
        let operands: Vec<_> = forms
            .map(|form| format!("{form}:{prefix_marker}{weight}"))
            .collect();
        format!("({})", operands.join(" | "))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_readings(text: &str) -> Vec<String> {
        let format_reading = |query: &ParsedQuery| {
            let words: Vec<_> = query.terms.iter().map(|term| term.word.as_str()).collect();
            format!("{}|{}", query.house_number_key, words.join(" "))
        };
        parse_queries(text).iter().map(format_reading).collect()
    }

    #[test]
    fn parse_queries_does_not_read_an_ordinal_as_a_house_number() {
        assert_eq!(list_readings("5th Ave"), ["|5th ave"]);
    }

    #[test]
    fn parse_queries_reads_a_letter_as_suffix_and_as_word() {
        assert_eq!(
            list_readings("12 N Main"),
            ["12 n|main", "12|n main", "|12 n main"]
        );
    }

    #[test]
    fn parse_queries_drops_a_unit() {
        assert_eq!(
            list_readings("1012 Grayson St, Apt 3")[0],
            "1012|grayson st"
        );
    }

    #[test]
    fn parse_queries_needs_two_letters() {
        assert!(list_readings("12 m").is_empty());
    }
}

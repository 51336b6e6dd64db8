//! Corrects one typo in a word by looking up every single edit in the vocabulary.

use sqlx::PgConnection;

use super::parsing::ParsedQuery;
use crate::Result;

const CORRECTABLE_LENGTHS: std::ops::RangeInclusive<usize> = 3..=30;
const MAX_CORRECTED_WORD_COUNT: usize = 4;
/// Shorter edits are prefixes of too many words to count as an unfinished word.
const MIN_PREFIX_EDIT_LENGTH: usize = 5;

/// The queries to which at least one correction was added.
pub async fn add_corrections(
    connection: &mut PgConnection,
    queries: &[ParsedQuery],
) -> Result<Vec<ParsedQuery>> {
    let Some(first_query) = queries.first() else {
        return Ok(Vec::new());
    };
    let words = first_query
        .terms
        .iter()
        .map(|term| term.word.as_str())
        .filter(|word| is_correctable(word));
    let word_edits: Vec<_> = words
        .take(MAX_CORRECTED_WORD_COUNT)
        .flat_map(list_edits)
        .collect();
    let last_word = first_query.terms.last().map(|term| term.word.as_str());
    let mut prefix_edits = last_word
        .filter(|word| is_correctable(word))
        .map(list_edits)
        .unwrap_or_default();
    prefix_edits.retain(|edit| edit.len() >= MIN_PREFIX_EDIT_LENGTH);

    let known_edits =
        sqlx::query_file_scalar!("src/geo/search/corrections.sql", &word_edits, &prefix_edits)
            .fetch_all(connection)
            .await?;

    let mut corrected_queries = queries.to_vec();
    for term in corrected_queries
        .iter_mut()
        .flat_map(|query| &mut query.terms)
    {
        let is_correction = |edit: &&String| strsim::osa_distance(edit, &term.word) == 1;
        if is_correctable(&term.word) {
            term.corrections = known_edits.iter().filter(is_correction).cloned().collect();
        }
    }
    corrected_queries.retain(|query| query.terms.iter().any(|term| !term.corrections.is_empty()));
    Ok(corrected_queries)
}

fn is_correctable(word: &str) -> bool {
    CORRECTABLE_LENGTHS.contains(&word.len()) && word.bytes().all(|byte| byte.is_ascii_lowercase())
}

/// Every deletion, transposition, substitution and insertion in an ASCII word.
fn list_edits(word: &str) -> Vec<String> {
    let mut edits = Vec::new();
    for index in 0..=word.len() {
        let (head, tail) = word.split_at(index);
        edits.extend(('a'..='z').map(|letter| format!("{head}{letter}{tail}")));
        if let Some(rest) = tail.get(1..) {
            edits.push(format!("{head}{rest}"));
            edits.extend(('a'..='z').map(|letter| format!("{head}{letter}{rest}")));
        }
        if let Some(rest) = tail.get(2..) {
            edits.push(format!("{head}{}{}{rest}", &tail[1..2], &tail[..1]));
        }
    }
    edits
}

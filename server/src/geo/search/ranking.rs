//! Orders the candidates of all search rounds.

use std::collections::BTreeSet;

use super::parsing::{ParsedQuery, Term};
use super::{AddressSuggestion, AddressSuggestions};
use crate::geo::label::format_address;
use crate::geo::words::{expand_words, split_words};
use crate::position::Position;

const MAX_SUGGESTION_COUNT: usize = 8;
const NEARBY_DISTANCE_M: f64 = 50_000.0;
/// Results that read the same within this distance are one address.
const DUPLICATE_DISTANCE_M: f64 = 500.0;

pub struct Candidate {
    pub street: String,
    pub city: String,
    pub postcode: String,
    pub house_number: String,
    pub house_number_key: String,
    pub lat: f64,
    pub lon: f64,
    pub attribution: String,
}

/// Compared field by field; lower is better.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct Rank {
    is_other_number: bool,
    is_distant: bool,
    text_penalty: u32,
    distance_m: u32,
}

pub struct Ranking {
    origin: Option<Position>,
    entries: Vec<(Rank, Candidate)>,
}

impl Candidate {
    fn get_position(&self) -> Position {
        Position {
            lat: self.lat,
            lon: self.lon,
        }
    }
}

impl Ranking {
    pub fn new(origin: Option<Position>) -> Self {
        Self {
            origin,
            entries: Vec::new(),
        }
    }

    pub fn is_empty(&self) -> bool {
        self.entries.is_empty()
    }

    /// A nearby address with the typed number, if one was typed.
    pub fn has_good_match(&self) -> bool {
        self.entries
            .iter()
            .any(|(rank, _)| !rank.is_other_number && !rank.is_distant)
    }

    pub fn add_candidates(&mut self, query: &ParsedQuery, candidates: Vec<Candidate>) {
        for candidate in candidates {
            let distance_m = self.origin.map_or(0.0, |origin| {
                origin.calculate_distance_m(candidate.get_position())
            });
            let rank = Rank {
                is_other_number: !query.house_number_key.is_empty()
                    && query.house_number_key != candidate.house_number_key,
                is_distant: distance_m > NEARBY_DISTANCE_M,
                text_penalty: calculate_text_penalty(&query.terms, &candidate),
                distance_m: distance_m as u32,
            };
            self.entries.push((rank, candidate));
        }
    }

    pub fn into_suggestions(mut self, country: &str) -> AddressSuggestions {
        self.entries
            .sort_by(|(left, _), (right, _)| left.cmp(right));
        let mut items: Vec<AddressSuggestion> = Vec::new();
        let mut attributions = BTreeSet::new();
        for (_, candidate) in self.entries {
            let Candidate {
                house_number,
                street,
                city,
                postcode,
                lat,
                lon,
                ..
            } = &candidate;
            let address = format_address(house_number, street, city, postcode, country);
            let is_duplicate = items.iter().any(|item| {
                let position = Position {
                    lat: item.lat,
                    lon: item.lon,
                };
                item.address == address
                    && position.calculate_distance_m(candidate.get_position())
                        < DUPLICATE_DISTANCE_M
            });
            if !is_duplicate && items.len() < MAX_SUGGESTION_COUNT {
                items.push(AddressSuggestion {
                    address,
                    lat: *lat,
                    lon: *lon,
                });
                attributions.insert(candidate.attribution);
            }
        }
        AddressSuggestions {
            items,
            attributions: attributions.into_iter().collect(),
            origin: self.origin,
        }
    }
}

/// Whole words beat prefixes, prefixes beat corrections, and a match at the name's start beats a later one.
fn calculate_text_penalty(terms: &[Term], candidate: &Candidate) -> u32 {
    let mut words = expand_words(&candidate.street);
    words.extend(split_words(&format!(
        "{} {}",
        candidate.city, candidate.postcode
    )));
    let has_prefix = |prefix: &String| words.iter().any(|word| word.starts_with(prefix));
    let term_penalties = terms.iter().map(|term| {
        if words.contains(&term.word) {
            0
        } else if has_prefix(&term.word) {
            2
        } else if term
            .corrections
            .iter()
            .any(|correction| words.contains(correction))
        {
            3
        } else if term.corrections.iter().any(has_prefix) {
            5
        } else {
            8
        }
    });
    let is_start_typed = split_words(&candidate.street)
        .first()
        .is_some_and(|first_word| terms.iter().any(|term| first_word.starts_with(&term.word)));
    term_penalties.sum::<u32>() + u32::from(!is_start_typed)
}

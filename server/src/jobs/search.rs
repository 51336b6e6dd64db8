//! Search over a table's `search_text` column: every term must occur, ignoring case and accents.

use sqlx::{Postgres, QueryBuilder};

use crate::Result;
use crate::validation::Validator;

const MAX_QUERY_LENGTH: usize = 100;

pub struct SearchTerms(Vec<String>);

impl SearchTerms {
    pub fn parse(query: Option<&str>) -> Result<Self> {
        let mut validator = Validator::default();
        let text = validator.check_optional_text("q", query, MAX_QUERY_LENGTH);
        validator.finish()?;
        let terms = text.iter().flat_map(|text| text.split_whitespace());
        Ok(Self(terms.map(str::to_owned).collect()))
    }

    pub fn push_conditions(&self, builder: &mut QueryBuilder<Postgres>) {
        for term in &self.0 {
            builder.push(" AND search_text LIKE build_search_pattern(");
            builder.push_bind(term.clone()).push(")");
        }
    }
}

//! Keyset pagination. A cursor is the sort key of a page's last row.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::validation::Validator;
use crate::{Error, Result};

const DEFAULT_PAGE_SIZE: u32 = 30;
const MAX_PAGE_SIZE: u32 = 100;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<String>,
    #[param(minimum = 1, maximum = 100, default = 30)]
    limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    pub next_cursor: Option<String>,
    /// Records past the history window that an upgrade would show.
    pub hidden_count: i64,
}

impl PageQuery {
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> Result<Option<K>> {
        let decode = |cursor: &String| {
            let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok()?;
            serde_json::from_slice(&json).ok()
        };
        let create_error = || {
            Error::invalid_field(
                "cursor",
                "invalid",
                "cursor must be a nextCursor of this list",
            )
        };
        self.cursor
            .as_ref()
            .map(|cursor| decode(cursor).ok_or_else(create_error))
            .transpose()
    }

    /// The SQL `LIMIT`: one row more than the page holds, which shows whether another page follows.
    pub fn get_row_limit(&self) -> Result<i64> {
        let mut validator = Validator::default();
        validator.check_range("limit", self.get_page_size(), 1..=MAX_PAGE_SIZE);
        validator.finish()?;
        Ok(i64::from(self.get_page_size()) + 1)
    }

    /// Takes the rows fetched with [`Self::get_row_limit`].
    pub fn build_page<T, K: Serialize>(
        &self,
        mut items: Vec<T>,
        get_sort_key: impl Fn(&T) -> K,
    ) -> Result<Page<T>> {
        let page_size = self.get_page_size() as usize;
        let has_next_page = items.len() > page_size;
        items.truncate(page_size);
        let next_cursor = match items.last() {
            Some(item) if has_next_page => {
                Some(BASE64_URL_SAFE_NO_PAD.encode(serde_json::to_vec(&get_sort_key(item))?))
            }
            _ => None,
        };
        Ok(Page {
            items,
            next_cursor,
            hidden_count: 0,
        })
    }

    fn get_page_size(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}

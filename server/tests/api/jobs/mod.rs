mod concurrency;
mod editing;
mod field_work;
mod history_window;
mod listing;
pub mod support;
mod transitions;
mod visibility;

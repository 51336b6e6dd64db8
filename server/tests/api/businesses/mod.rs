mod details;
pub mod logo;
mod plan;

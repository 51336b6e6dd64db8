mod email;
mod generation;
pub mod support;
mod versions;

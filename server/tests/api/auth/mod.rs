mod deletion;
mod email_confirmation;
mod password_reset;
mod profile;
mod sessions;
mod sign_in;
mod sign_up;
pub mod support;

mod invites;
mod members;
mod redemption;
mod seats;
pub mod support;

//! Staff members, invites and seats.

mod invites;
mod members;
mod redemption;
pub mod seats;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use members::end_access;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(members::list_staff))
        .routes(routes!(members::get_staff_member))
        .routes(routes!(members::deactivate_staff_member))
        .routes(routes!(members::reactivate_staff_member))
        .routes(routes!(invites::list_invites, invites::create_invite))
        .routes(routes!(invites::revoke_invite))
        .routes(routes!(redemption::check_invite))
        .routes(routes!(redemption::redeem_invite))
}

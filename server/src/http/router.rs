//! Joins the features' routes. One registration yields both a route and its OpenAPI entry.

use axum::Router;
use axum::http::{Method, StatusCode};
use utoipa_axum::router::OpenApiRouter;

use super::{health, middleware, openapi};
use crate::{
    AppState, Error, auth, businesses, customers, files, geo, jobs, media, realtime, reports,
    reviews, shifts, staff, verification,
};

fn merge_feature_routers() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::create_base_document())
        .merge(auth::create_router())
        .merge(businesses::create_router())
        .merge(customers::create_router())
        .merge(files::create_router())
        .merge(geo::create_router())
        .merge(health::create_router())
        .merge(jobs::create_router())
        .merge(media::create_router())
        .merge(realtime::create_router())
        .merge(reports::create_router())
        .merge(reviews::create_router())
        .merge(shifts::create_router())
        .merge(staff::create_router())
        .merge(verification::create_router())
}

pub fn create_router(state: AppState) -> Router {
    let router = Router::from(merge_feature_routers())
        .fallback(async || {
            Error::refused(StatusCode::NOT_FOUND, "not_found", "no route has this path")
        })
        .method_not_allowed_fallback(async |method: Method| {
            let detail = format!("this path does not accept the method {method}");
            Error::refused(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed", detail)
        });
    middleware::add_middleware(router).with_state(state)
}

pub fn create_openapi_document() -> utoipa::openapi::OpenApi {
    let mut document = merge_feature_routers().into_openapi();
    openapi::add_problem_responses(&mut document);
    document
}

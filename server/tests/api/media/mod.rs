mod address_backfill;
mod deletion;
mod integrity;
mod listing;
mod photo;
mod review_flags;
pub mod support;
mod upload;
mod video;

use std::ops::Deref;

use fieldseal_server::media::{MediaRecord, find_media_record};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Team, create_team};

/// A team whose staff member has one job in progress.
pub struct Visit {
    team: Team,
    pub job_id: Uuid,
}

impl Deref for Visit {
    type Target = Team;

    fn deref(&self) -> &Team {
        &self.team
    }
}

pub async fn start_visit(pool: PgPool) -> Visit {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "in_progress").await;
    Visit { team, job_id }
}

impl Visit {
    /// A visit with one uploaded photo.
    pub async fn with_photo(pool: PgPool) -> (Self, support::Upload) {
        let visit = start_visit(pool).await;
        let photo = support::build_photo(visit.job_id);
        photo.save(&visit.staff).await;
        (visit, photo)
    }

    pub async fn download_image(&self, url: &serde_json::Value) -> image::RgbImage {
        let response = self.owner.get(url.as_str().unwrap()).await;
        image::load_from_memory(&response.bytes)
            .unwrap()
            .into_rgb8()
    }

    pub async fn find_record(&self, media_id: Uuid) -> Option<MediaRecord> {
        find_media_record(&self.app.state.pool, media_id)
            .await
            .unwrap()
    }

    /// The item as the owner sees it after an integrity check.
    pub async fn check_integrity(&self, media_id: Uuid) -> serde_json::Value {
        let path = format!("/media/{media_id}/integrity-check");
        self.owner.post(&path, ().into()).await.expect_success()
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement)
            .execute(&self.app.state.pool)
            .await
            .unwrap();
    }

    pub async fn select_texts(&self, query: &'static str) -> Vec<String> {
        sqlx::query_scalar(query)
            .fetch_all(&self.app.state.pool)
            .await
            .unwrap()
    }

    pub async fn list_event_kinds(&self) -> Vec<String> {
        self.select_texts("SELECT kind::text FROM job_events ORDER BY id")
            .await
    }

    pub async fn list_review_kinds(&self) -> Vec<String> {
        self.select_texts("SELECT kind::text FROM review_entries ORDER BY kind")
            .await
    }

    pub async fn reassign_job(&self) -> crate::support::TestUser {
        let colleague = self.app.insert_staff(&self.owner, "Tom Okafor").await;
        sqlx::query(
            "WITH job AS (UPDATE jobs SET assignee_id = $1 RETURNING id)
             INSERT INTO job_assignees (job_id, user_id) SELECT id, $1 FROM job",
        )
        .bind(colleague.id)
        .execute(&self.app.state.pool)
        .await
        .unwrap();
        colleague
    }

    pub fn count_stored_files(&self, media_id: Uuid) -> usize {
        let prefix = format!("businesses/{}/media/{media_id}", self.owner.business_id);
        std::fs::read_dir(self.app.get_object_path(&prefix)).map_or(0, Iterator::count)
    }
}

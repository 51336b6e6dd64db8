//! A job's proof as finished text. The PDF and the verification page both show it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::summary::JobSummary;
use super::text::{Language, format_duration, isolate_direction};
use crate::media::{IntegrityStatus, MediaKind, MediaPhase, MediaRecord, ProcessingState};
use crate::shifts::count_minutes;

const SEPARATOR: &str = " · ";

pub struct ProofSource<'a> {
    pub language: Language,
    pub summary: &'a JobSummary,
    /// In capture order.
    pub media: &'a [MediaRecord],
    pub deleted_count: usize,
    pub version: i32,
    pub issued_at: DateTime<Utc>,
    pub checked_at: DateTime<Utc>,
}

#[derive(Serialize)]
pub struct ProofView {
    pub business_name: String,
    pub business_contact: String,
    pub title: String,
    pub edition: String,
    pub customer_name: String,
    pub site_address: String,
    pub assignee_name: String,
    pub started_at: String,
    pub completed_at: String,
    pub duration: String,
    pub time_zone: String,
    pub completion_note: Option<String>,
    /// Includes items of the report whose record no longer exists.
    pub failed_count: usize,
    pub verdict: String,
    pub checked_at: String,
    pub deletions: String,
    pub counts: String,
    /// Two to a row: the nth before item beside the nth after item, then the remaining items.
    pub items: Vec<ItemView>,
}

#[derive(Serialize)]
pub struct ItemView {
    pub id: Uuid,
    pub label: String,
    pub captured_at: String,
    pub is_verified: bool,
    pub status: &'static str,
    pub stamp_text: String,
    /// Lines that follow the stamp text.
    pub details: Vec<String>,
    pub sha256: String,
    pub is_video: bool,
    /// `Video · 0:24`; `None` for a photo.
    pub video_tag: Option<String>,
    pub has_thumbnail: bool,
    pub has_stamped_video: bool,
    /// Takes the place of an image that cannot be shown.
    pub placeholder: &'static str,
}

impl ProofSource<'_> {
    pub fn build_view(&self) -> ProofView {
        let (language, summary) = (self.language, self.summary);
        let contact_lines = [
            &summary.business_address,
            &summary.business_phone,
            &summary.business_email,
        ];
        let (before_items, after_items) = (
            self.build_items(MediaPhase::Before),
            self.build_items(MediaPhase::After),
        );
        let counts = [
            ("before", &*before_items.len().to_string()),
            ("after", &after_items.len().to_string()),
        ];
        let offset = summary.completed_at.with_timezone(&summary.time_zone);
        let zone_name = summary.time_zone.name().replace('_', " ");
        let zone = format!("{zone_name} (UTC{})", offset.format("%:z"));
        let (failed_count, verdict) = self.build_verdict();
        ProofView {
            business_name: isolate_direction(&summary.business_name),
            business_contact: join_parts(contact_lines.into_iter().filter_map(Option::as_deref)),
            title: isolate_direction(&summary.title),
            edition: format_edition(language, summary, self.version, self.issued_at),
            customer_name: isolate_direction(&summary.customer_name),
            site_address: isolate_direction(&summary.site_address),
            assignee_name: isolate_direction(&summary.assignee_name),
            started_at: self.format_time(summary.started_at),
            completed_at: self.format_time(summary.completed_at),
            duration: format_duration(count_minutes(summary.started_at, summary.completed_at)),
            time_zone: language.format_text("time_zone", &[("zone", &zone)]),
            completion_note: summary.completion_note.as_deref().map(isolate_direction),
            failed_count,
            verdict,
            checked_at: language.format_text(
                "checked_at",
                &[("time", &self.format_time(self.checked_at))],
            ),
            deletions: match self.deleted_count {
                0 => language.get_text("deleted_none").to_owned(),
                count => language.format_count("deleted", count),
            },
            counts: language.format_text("counts", &counts),
            items: interleave_items(before_items, after_items),
        }
    }

    /// Items that the report lists and the database no longer holds.
    pub fn count_missing_items(&self) -> usize {
        let is_missing = |id: &&Uuid| self.media.iter().all(|item| item.id != **id);
        self.summary.media_ids.iter().filter(is_missing).count()
    }

    fn build_verdict(&self) -> (usize, String) {
        let is_verified = |item: &&MediaRecord| item.integrity_status == IntegrityStatus::Verified;
        let total_count = self.media.len() + self.count_missing_items();
        let failed_count = total_count - self.media.iter().filter(is_verified).count();
        let key = match failed_count {
            0 => "verdict_intact",
            _ => "verdict_failed",
        };
        let values = [
            ("count", &*failed_count.to_string()),
            ("total", &total_count.to_string()),
        ];
        (failed_count, self.language.format_text(key, &values))
    }

    fn build_items(&self, phase: MediaPhase) -> Vec<ItemView> {
        let label_key = match phase {
            MediaPhase::Before => "item_before",
            MediaPhase::After => "item_after",
        };
        let items = self.media.iter().filter(|item| item.phase == phase);
        items
            .zip(1..)
            .map(|(item, number)| self.build_item(item, label_key, number))
            .collect()
    }

    fn build_item(&self, item: &MediaRecord, label_key: &str, number: u32) -> ItemView {
        let language = self.language;
        let is_verified = item.integrity_status == IntegrityStatus::Verified;
        let is_video = item.kind == MediaKind::Video;
        let clip_duration = item
            .duration_s
            .map(|seconds| format!("{}:{:02}", seconds / 60, seconds % 60));
        let video_tag = [Some(language.get_text("video")), clip_duration.as_deref()];
        let details = [
            (item.resolved_address.as_deref())
                .map(|address| language.format_text("resolved_address", &[("address", address)])),
            Some(language.format_text("taken_by", &[("name", &item.taken_by_name)])),
            (!self.summary.media_ids.contains(&item.id))
                .then(|| language.get_text("added_later").to_owned()),
        ];
        ItemView {
            id: item.id,
            label: language.format_text(label_key, &[("number", &number.to_string())]),
            captured_at: self.format_time(item.captured_at),
            is_verified,
            status: language.get_text(if is_verified { "verified" } else { "failed" }),
            stamp_text: join_parts(item.stamp_text.split(SEPARATOR)),
            details: details.into_iter().flatten().collect(),
            sha256: item.sha256.clone(),
            is_video,
            video_tag: is_video.then(|| join_parts(video_tag.into_iter().flatten())),
            has_thumbnail: item.thumbnail_sha256.is_some(),
            has_stamped_video: item.stamped_sha256.is_some(),
            placeholder: language.get_text(match item.processing_state {
                ProcessingState::Stamping => "image_stamping",
                _ => "image_unavailable",
            }),
        }
    }

    fn format_time(&self, time: DateTime<Utc>) -> String {
        self.language.format_time(time, self.summary.time_zone)
    }
}

/// `Version 2 · issued 12 Jan 2027`
pub fn format_edition(
    language: Language,
    summary: &JobSummary,
    version: i32,
    issued_at: DateTime<Utc>,
) -> String {
    let date = language.format_date(issued_at, summary.time_zone);
    language.format_text(
        "edition",
        &[("version", &version.to_string()), ("date", &date)],
    )
}

fn join_parts<'a>(parts: impl Iterator<Item = &'a str>) -> String {
    let parts: Vec<_> = parts.map(isolate_direction).collect();
    parts.join(SEPARATOR)
}

fn interleave_items<T>(before_items: Vec<T>, after_items: Vec<T>) -> Vec<T> {
    let row_count = before_items.len().max(after_items.len());
    let (mut before_items, mut after_items) = (before_items.into_iter(), after_items.into_iter());
    (0..row_count)
        .flat_map(|_| [before_items.next(), after_items.next()])
        .flatten()
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn interleave_items_pairs_by_index_and_appends_the_rest() {
        let items = interleave_items(vec!["b1"], vec!["a1", "a2", "a3"]);

        assert_eq!(items, ["b1", "a1", "a2", "a3"]);
    }
}

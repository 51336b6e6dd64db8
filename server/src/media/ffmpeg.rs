//! Runs ffprobe and ffmpeg on uploaded videos.

use std::path::Path;
use std::process::{Output, Stdio};
use std::time::Duration;

use anyhow::anyhow;
use serde::Deserialize;
use tokio::process::Command;
use tokio::sync::Semaphore;

use super::thumbnail::THUMBNAIL_SIZE_PX;
use crate::{Error, Result};

/// The camera stops at 60 s, and a recorder can overrun while it finalizes the file.
const MAX_DURATION_S: f64 = 65.0;
const MAX_OUTPUT_SHORTER_SIDE_PX: u32 = 1080;
const MIN_SIDE_PX: u32 = 64;
/// Below this rate the stamp text would blur, so a smaller original is not matched.
const MIN_BIT_RATE_LIMIT: f64 = 1_500_000.0;
const PROBE_TIMEOUT: Duration = Duration::from_secs(30);
const ENCODE_TIMEOUT: Duration = Duration::from_secs(15 * 60);

/// Unrestricted, ffmpeg follows playlists and data references to other files.
const INPUT_OPTIONS: &str = "-v error -protocol_whitelist file -format_whitelist mov -f mov \
    -enable_drefs 0 -codec_whitelist h264,hevc,aac -max_pixels 8912896";
const ENCODER_OPTIONS: &str = "-c:v libx264 -preset superfast -crf 23 -threads 2 -fps_mode vfr \
    -map_metadata -1 -movflags +faststart -f mp4";
const TONE_MAPPING_FILTER: &str = "zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,\
    tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv,";

static PROBE_PERMITS: Semaphore = Semaphore::const_new(4);

pub struct VideoProperties {
    pub duration_s: f64,
    /// Width and height of the stamped copy: upright, even and bounded.
    pub output_size: (u32, u32),
    bit_rate: f64,
    is_hdr: bool,
    has_aac_audio: bool,
}

#[derive(Deserialize)]
struct Probe {
    streams: Vec<ProbedStream>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct ProbedStream {
    codec_type: String,
    codec_name: String,
    width: u32,
    height: u32,
    duration: String,
    bit_rate: String,
    color_transfer: String,
    side_data_list: Vec<SideData>,
}

#[derive(Deserialize)]
struct SideData {
    rotation: Option<i32>,
}

/// Reads the container's index. Refuses with 422 `media_unreadable` or `video_too_long`.
pub async fn probe_video(path: &Path) -> Result<VideoProperties> {
    let _permit = PROBE_PERMITS.acquire().await.map_err(anyhow::Error::from)?;
    let mut command = Command::new("ffprobe");
    command
        .args(INPUT_OPTIONS.split_whitespace())
        .args(["-show_streams", "-of", "json", "-i"])
        .arg(path);
    let output = run_command(command, PROBE_TIMEOUT).await?;

    let properties = serde_json::from_slice(&output.stdout)
        .ok()
        .filter(|_| output.status.success())
        .and_then(|probe: Probe| read_properties(&probe.streams))
        .ok_or_else(|| {
            let detail =
                "file must be a complete MP4 or QuickTime video in H.264 or HEVC, of at most 4K";
            Error::unprocessable("media_unreadable", detail)
        })?;
    if properties.duration_s > MAX_DURATION_S {
        let detail = format!(
            "video must last at most {MAX_DURATION_S} s, received {:.1} s",
            properties.duration_s
        );
        return Err(Error::unprocessable("video_too_long", detail));
    }
    Ok(properties)
}

fn read_properties(streams: &[ProbedStream]) -> Option<VideoProperties> {
    let find_stream = |codec_type| {
        streams
            .iter()
            .find(|stream| stream.codec_type == codec_type)
    };
    let video = find_stream("video").filter(|video| {
        matches!(video.codec_name.as_str(), "h264" | "hevc")
            && video.width.min(video.height) >= MIN_SIDE_PX
    })?;
    // ffprobe reports the stored size, and ffmpeg rotates before it filters.
    let rotation = video.side_data_list.iter().find_map(|data| data.rotation);
    let upright_size = match rotation.unwrap_or(0).rem_euclid(180) {
        90 => (video.height, video.width),
        _ => (video.width, video.height),
    };
    Some(VideoProperties {
        duration_s: video.duration.parse().ok()?,
        output_size: calculate_output_size(upright_size),
        bit_rate: video.bit_rate.parse().unwrap_or(0.0),
        is_hdr: matches!(video.color_transfer.as_str(), "smpte2084" | "arib-std-b67"),
        has_aac_audio: find_stream("audio").is_some_and(|audio| audio.codec_name == "aac"),
    })
}

fn calculate_output_size((width, height): (u32, u32)) -> (u32, u32) {
    let shorter_side = width.min(height);
    let scale_side =
        |side| side * shorter_side.min(MAX_OUTPUT_SHORTER_SIDE_PX) / shorter_side / 2 * 2;
    (scale_side(width), scale_side(height))
}

/// Writes an 8-bit H.264 copy, which every phone decodes, with the band at the bottom of each frame.
pub async fn overlay_band(
    input_path: &Path,
    properties: &VideoProperties,
    band_path: &Path,
    output_path: &Path,
) -> Result<()> {
    let (width, height) = properties.output_size;
    let tone_mapping = if properties.is_hdr {
        TONE_MAPPING_FILTER
    } else {
        ""
    };
    // The overlay filter rounds its position down to an even row, which would leave a gap below the band.
    let filter = format!(
        "[0:v:0]scale={width}:{height}:out_range=tv,{tone_mapping}format=yuv420p[frame];\
         [frame][1:v]overlay=0:ceil((H-h)/2)*2[stamped]"
    );
    // The margin covers the encoder's initial buffer, so a clip of 10 s or more does not grow.
    let bit_rate_limit = format!("{:.0}", (properties.bit_rate * 0.9).max(MIN_BIT_RATE_LIMIT));

    let mut command = create_ffmpeg_command(input_path);
    command.args(["-f", "png_pipe", "-i"]).arg(band_path).args([
        "-filter_complex",
        &filter,
        "-map",
        "[stamped]",
    ]);
    if properties.has_aac_audio {
        command.args(["-map", "0:a:0", "-c:a", "copy"]);
    }
    command
        .args(["-maxrate", &bit_rate_limit, "-bufsize", &bit_rate_limit])
        .args(["-t", &MAX_DURATION_S.to_string()])
        .args(ENCODER_OPTIONS.split_whitespace())
        .arg(output_path);
    run_ffmpeg(command).await
}

/// Writes the first frame as a JPEG of thumbnail size.
pub async fn extract_poster(video_path: &Path, output_path: &Path) -> Result<()> {
    let filter = format!(
        "scale={THUMBNAIL_SIZE_PX}:{THUMBNAIL_SIZE_PX}:force_original_aspect_ratio=decrease:\
         out_color_matrix=bt601:out_range=pc"
    );
    let mut command = create_ffmpeg_command(video_path);
    command
        .args(["-vf", &filter])
        .args("-frames:v 1 -q:v 4 -f mjpeg".split_whitespace())
        .arg(output_path);
    run_ffmpeg(command).await
}

fn create_ffmpeg_command(input_path: &Path) -> Command {
    let mut command = Command::new("ffmpeg");
    // Without -xerror, a file that ends before its index says it does exits with 0.
    command
        .args(["-xerror", "-threads", "2"])
        .args(INPUT_OPTIONS.split_whitespace())
        .arg("-i")
        .arg(input_path);
    command
}

async fn run_ffmpeg(command: Command) -> Result<()> {
    let Output { status, stderr, .. } = run_command(command, ENCODE_TIMEOUT).await?;
    if status.success() {
        return Ok(());
    }
    let log = String::from_utf8_lossy(&stderr);
    let last_line = log.lines().last().unwrap_or_default();
    Err(anyhow!("ffmpeg failed with {status}: {last_line}").into())
}

/// A program that cannot start is `Error::Unavailable`, because the file is not at fault.
async fn run_command(mut command: Command, timeout: Duration) -> Result<Output> {
    let program = command.as_std().get_program().display().to_string();
    let run = command.stdin(Stdio::null()).kill_on_drop(true).output();
    let output = tokio::time::timeout(timeout, run)
        .await
        .map_err(|_| anyhow!("{program} exceeded its timeout of {timeout:?}"))?
        .map_err(|error| Error::Unavailable(anyhow!("cannot run {program}: {error}")))?;
    if output.status.code().is_none() {
        return Err(anyhow!("{program} ended with {}", output.status).into());
    }
    Ok(output)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn calculate_output_size_scales_4k_to_1080p() {
        assert_eq!(calculate_output_size((2160, 3840)), (1080, 1920));
    }

    #[test]
    fn calculate_output_size_rounds_odd_sides_down() {
        assert_eq!(calculate_output_size((641, 361)), (640, 360));
    }
}

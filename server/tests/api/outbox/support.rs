use fieldseal_server::outbox::send_pending_mail;

use crate::support::TestApp;

/// Runs the mail task, and returns the source of each message sent since the previous call.
pub async fn deliver_mail(app: &TestApp) -> Vec<String> {
    send_pending_mail(&app.state).await.unwrap();
    let entries = std::fs::read_dir(app.directory.path().join("mail")).unwrap();
    entries
        .map(|entry| {
            let path = entry.unwrap().path();
            let source = std::fs::read_to_string(&path).unwrap();
            std::fs::remove_file(path).unwrap();
            // Joins the soft line breaks of quoted-printable text.
            source.replace("=\r\n", "")
        })
        .collect()
}

/// The code in the one message that is waiting.
pub async fn receive_code(app: &TestApp) -> String {
    let [message] = deliver_mail(app).await.try_into().unwrap();
    let is_code = |line: &&str| line.len() == 9 && line.find('-') == Some(4);
    message.lines().find(is_code).unwrap().to_owned()
}

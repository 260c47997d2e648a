/** Messages by error code and by rejection reason. */
export const errors = {
  unknown: "Something went wrong. Your saved work is safe; try again.",
  network: "The server cannot be reached. Check your connection and try again.",
  invalid_request:
    "The server did not accept these details. Check them and try again.",
  body_too_large: "This is too large to send.",
  unauthenticated: "Your session has ended. Sign in again.",
  invalid_credentials: "The e-mail or password is not right.",
  invalid_code: "This code is wrong, used or expired.",
  invalid_password:
    "Use a password of 10 to 72 characters; accented letters count twice.",
  forbidden: "Your role does not allow this.",
  not_a_member: "You are no longer a member of this company.",
  not_found: "This item no longer exists.",
  unknown_company: "No company with this code has invited you.",
  already_member: "This person is already a member.",
  last_planner: "A company needs at least one planner.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  epoch_changed:
    "The server was restored from a backup. Sync again to resend your work.",
  hash_mismatch: "The file was damaged on its way. Try again.",
  unsupported_media: "This kind of file is not supported.",
  speech_not_configured: "Dictation is not set up on this server.",
  speech_failed: "The recording could not be transcribed.",
  unavailable: "The server is busy. Try again in a moment.",
  internal: "The server had a problem. Try again in a moment.",
  invalid_change: "Some of these values are not allowed.",
  not_assigned: "You are not assigned to this audit.",
  edited_elsewhere: "A colleague changed the same field first.",
  evidence_removed: "This evidence was removed on another device.",
  question_changed:
    "The audit was started on another version of the checklist, without this question.",
  audit_closed: "The audit is closed.",
  audit_cancelled: "The audit was cancelled.",
  audit_started: "The audit has started, so its checklist cannot change.",
  action_verified: "The action is verified. Reopen it to make changes.",
  audit_has_work: "The audit already holds work, so it cannot be cancelled.",
  in_use: "An audit uses this, so it cannot be deleted.",
  content_changed:
    "The audit changed after you reviewed it. Review it and close it again.",
  questions_to_do: "Some questions are still to do.",
  finding_missing: "A negative result has no finding.",
  signature_missing: "The audit needs a signature.",
  na_not_allowed: "This question cannot be marked N/A.",
  score_not_allowed: "This answer takes no score.",
  score_out_of_range: "The score is outside this question's range.",
  text_required: "A required field is empty.",
  text_too_long: "This text is too long.",
  invalid_dates: "The end date is before the start date.",
  storage_full:
    "There is not enough free space on this device. Free some space and try again.",
  file_not_uploaded:
    "This file is still on the device that captured it. It appears here after that device syncs.",
  unplayable_recording:
    "The app closed during a recording, and that recording could not be played. If a retry fails, discard it and record it again.",
  unreadable_image: "This image could not be processed.",
};

-- True for a user whom an import left without an invite. Only an explicit invite mails them.
ALTER TABLE users ADD COLUMN is_invite_deferred boolean NOT NULL DEFAULT false;

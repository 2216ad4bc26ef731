from django.db import migrations

CREATE_TRIGGERS = """
CREATE FUNCTION reject_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is not allowed on this row of %', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END;
$$;

CREATE TRIGGER signed_note_is_immutable BEFORE UPDATE ON records_visitnote FOR EACH ROW
WHEN (OLD.signed_at IS NOT NULL AND to_jsonb(OLD) - 'read_at' <> to_jsonb(NEW) - 'read_at')
EXECUTE FUNCTION reject_record_change();

CREATE TRIGGER signed_note_is_retained BEFORE DELETE ON records_visitnote FOR EACH ROW
WHEN (OLD.signed_at IS NOT NULL) EXECUTE FUNCTION reject_record_change();

CREATE TRIGGER addendum_is_append_only BEFORE UPDATE OR DELETE ON records_addendum
FOR EACH ROW EXECUTE FUNCTION reject_record_change();

CREATE TRIGGER lab_result_is_retained BEFORE DELETE ON records_labresult
FOR EACH ROW EXECUTE FUNCTION reject_record_change();

CREATE TRIGGER document_is_retained BEFORE DELETE ON records_document
FOR EACH ROW EXECUTE FUNCTION reject_record_change();
"""


class Migration(migrations.Migration):
    dependencies = [("records", "0001_initial")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGERS, "DROP FUNCTION reject_record_change CASCADE;"),
    ]

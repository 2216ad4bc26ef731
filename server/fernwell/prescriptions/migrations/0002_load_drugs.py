from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

# Name, DEA schedule, DailyMed set id, label title.
# fmt: off
DRUGS = [
    ("Amphetamine salts ER", "II", "aff45863-ffe1-4d4f-8acf-c7081512a6c0", "ADDERALL XR capsule, extended release"),
    ("Aripiprazole", "none", "686d0088-ac61-41df-8909-ae12f7957644", "Aripiprazole tablets"),
    ("Atomoxetine", "none", "309de576-c318-404a-bc15-660c2b1876fb", "Strattera"),
    ("Bupropion XL", "none", "a435da9d-f6e8-4ddc-897d-8cd2bf777b21", "WELLBUTRIN XL (bupropion hydrochloride) tablet, extended release"),
    ("Buspirone", "none", "7c9eafb9-9ce1-4b28-900c-8fcb4b23424e", "buspirone"),
    ("Citalopram", "none", "4259d9b1-de34-43a4-85a8-41dd214e9177", "Celexa"),
    ("Clonazepam", "IV", "5c2ccdcf-4f47-df06-e063-6294a90a42eb", "Clonazepam tablets"),
    ("Desvenlafaxine", "none", "0f43610c-f290-46ea-d186-4f998ed99fce", "Pristiq"),
    ("Duloxetine", "none", "90224073-178d-7ec5-e053-2995a90a20fc", "Duloxetine HCl DR capsule"),
    ("Escitalopram", "none", "13bb8267-1cab-43e5-acae-55a4d957630a", "Lexapro"),
    ("Fluoxetine", "none", "c88f33ed-6dfb-4c5e-bc01-d8e36dd97299", "Prozac"),
    ("Guanfacine ER", "none", "07a701e2-39b7-4bb1-a7c7-d9baed4ab18a", "Guanfacine Extended-Release tablets"),
    ("Hydroxyzine", "none", "4c2c4d8e-c3d1-48c7-8f99-ffa159667465", "Hydroxyzine Hydrochloride tablets"),
    ("Lamotrigine", "none", "d7e3572d-56fe-4727-2bb4-013ccca22678", "Lamictal"),
    ("Lisdexamfetamine", "II", "704e4378-ca83-445c-8b45-3cfa51c1ecad", "Vyvanse"),
    ("Lithium", "none", "04518b80-7563-4544-bf05-04f286223faa", "lithium carbonate"),
    ("Lorazepam", "IV", "ac1f88c2-2cf2-47de-a612-946cd4503090", "Lorazepam tablets"),
    ("Lurasidone", "none", "afad3051-9df2-4c54-9684-e8262a133af8", "Latuda"),
    ("Methylphenidate", "II", "d6fb2750-cdab-4749-ba0d-7534840a5892", "Ritalin"),
    ("Mirtazapine", "none", "98ad1917-a094-44f5-a28f-a64a8cfcd887", "Remeron"),
    ("Paroxetine", "none", "ef3b5cbe-f9e1-c1ac-79da-cfe14e3a7e7e", "PAXIL (paroxetine) tablets"),
    ("Quetiapine ER", "none", "ab959a35-d0ba-4f18-8f2e-6619d88b16e3", "Seroquel XR"),
    ("Sertraline", "none", "fda754f6-d0f3-4dce-a17a-927d64f912f7", "ZOLOFT (sertraline hydrochloride) tablets, oral solution"),
    ("Trazodone", "none", "5c52ea35-c2be-b462-e063-6294a90a19c1", "Trazodone Hydrochloride tablets"),
    ("Venlafaxine ER", "none", "c848a5d8-ba94-4c84-80e3-0bf35fb8e32e", "Effexor XR"),
]
# fmt: on


def load_drugs(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    drug_model = apps.get_model("prescriptions", "Drug")
    drugs = [
        drug_model(name=name, dea_schedule=schedule, label_set_id=set_id, label_title=title)
        for name, schedule, set_id, title in DRUGS
    ]
    drug_model.objects.bulk_create(drugs, ignore_conflicts=True)


class Migration(migrations.Migration):
    dependencies = [("prescriptions", "0001_initial")]

    operations = [migrations.RunPython(load_drugs, migrations.RunPython.noop)]

from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from fernwell.accounts.models import User
from fernwell.calls.selectors import find_latest_location
from fernwell.check_ins.models import CheckInKind, SafetyAlert
from fernwell.check_ins.selectors.safety_alerts import get_all_open_safety_alerts
from fernwell.check_ins.services.safety_alerts import acknowledge_safety_alert
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.base.lists import Tab
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.fields import MultilineField
from fernwell.staff_console.formats import format_instant, render_phone_link, render_pill

ANSWER_LABELS: dict[str, dict[int, str]] = {
    CheckInKind.WEEKLY: {1: "Once or twice", 2: "On many days", 3: "Every day, or right now"},
    CheckInKind.PHQ9: {1: "Several days", 2: "More than half the days", 3: "Nearly every day"},
}


class AcknowledgeForm(ActionForm):
    record: SafetyAlert

    slug = "acknowledge"
    title = "Acknowledge"
    description = (
        "Reach the patient or their clinician first. If anyone is in immediate danger, call 911. "
        "Acknowledging also clears the alert from the clinician’s schedule."
    )
    submit_label = "Acknowledge alert"
    is_primary = True

    note = MultilineField(label="What was done", max_length=5000)

    def is_available(self) -> bool:
        return self.record.acknowledged_at is None

    def perform_action(self, *, actor: User) -> str:
        acknowledge_safety_alert(alert=self.record, actor=actor, note=self.cleaned_data["note"])
        return "Alert acknowledged."


class SafetyAlertAdmin(PatientRecordAdmin):
    title = "Safety alerts"
    description = "An alert opens when a patient reports thoughts of self-harm in a check-in."
    icon = "alert"
    tabs = {
        "open": Tab("Open", get_all_open_safety_alerts, "No alert is open."),
        "all": Tab("All", lambda: SafetyAlert.objects.order_by("-created_at"), "No alerts yet."),
    }
    list_display = ["format_patient", "format_clinician", "format_answered_at", "render_status"]
    related_fields = ("patient__profile__assigned_clinician",)
    action_forms = [AcknowledgeForm]
    detail_template = "staff_console/safety_alert.html"
    read_action = "safety_alert.read"

    def get_record_context(self, request: HttpRequest, record: SafetyAlert) -> dict[str, Any]:
        open_alerts = get_all_open_safety_alerts().filter(patient=record.patient)
        return {
            "title": "Safety alert",
            "other_open_alerts": open_alerts.exclude(id=record.id),
            "status": self.render_status(record),
            "facts": {
                "Thoughts of self-harm": ANSWER_LABELS[record.kind][record.answer],
                "Reported in": record.get_kind_display(),
                "Reported": self.format_answered_at(record),
                "Emailed to staff": record.escalated_at and format_instant(record.escalated_at),
                **_get_emergency_facts(record.patient),
                **_get_acknowledgement_facts(record),
            },
        }

    @admin.display(description="Reported")
    def format_answered_at(self, alert: SafetyAlert) -> str:
        return format_instant(alert.answered_at)

    @admin.display(description="Status")
    def render_status(self, alert: SafetyAlert) -> str:
        if alert.acknowledged_at is None:
            return render_pill("Open", "danger")
        return render_pill("Acknowledged", "success")


def _get_emergency_facts(patient: User) -> dict[str, str]:
    location = find_latest_location(patient=patient)
    if location is None:
        return {"Emergency contact": "None on file"}
    phone = location.emergency_contact_phone
    address_parts = filter(None, [location.street_address, location.get_state_display()])
    return {
        "Location at last visit": ", ".join(address_parts),
        "Emergency contact": location.emergency_contact_name or "None on file",
        "Contact’s phone": phone and render_phone_link(phone),
    }


def _get_acknowledgement_facts(alert: SafetyAlert) -> dict[str, str]:
    actor = alert.acknowledged_by
    if actor is None or alert.acknowledged_at is None:
        return {}
    return {
        "Acknowledged": format_instant(alert.acknowledged_at),
        "Acknowledged by": str(actor.clinician) if hasattr(actor, "clinician") else actor.email,
        "What was done": alert.note,
    }

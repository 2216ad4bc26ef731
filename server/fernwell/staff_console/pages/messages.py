import uuid
from typing import Any

from django import forms
from django.contrib import admin
from django.core.paginator import Paginator
from django.http import HttpRequest

from fernwell.accounts.models import User
from fernwell.messaging.models import MAX_BODY_LENGTH, Thread
from fernwell.messaging.selectors import get_messages, get_threads_awaiting_reply
from fernwell.messaging.services import reply_as_staff, resolve_thread
from fernwell.staff_console.base.actions import ActionForm
from fernwell.staff_console.base.lists import Tab
from fernwell.staff_console.base.records import PatientRecordAdmin
from fernwell.staff_console.fields import MultilineField
from fernwell.staff_console.formats import format_instant, render_pill

MESSAGES_PER_PAGE = 20


class ReplyForm(ActionForm):
    slug = "reply"
    title = "Reply"
    description = "Your message is signed “Care team”. The patient’s clinician can read it too."
    submit_label = "Send"
    is_primary = True

    body = MultilineField(label="Message", max_length=MAX_BODY_LENGTH)
    idempotency_key = forms.UUIDField(initial=uuid.uuid4, widget=forms.HiddenInput)

    def get_patient(self) -> User:
        return self.record.patient

    def is_available(self) -> bool:
        return self.get_patient().is_active

    def perform_action(self, *, actor: User) -> str:
        reply_as_staff(
            patient=self.get_patient(),
            actor=actor,
            body=self.cleaned_data["body"],
            idempotency_key=self.cleaned_data["idempotency_key"].hex,
        )
        return "Message sent."


class ResolveForm(ActionForm):
    record: Thread

    slug = "resolve"
    title = "No reply needed"
    description = "For a thank-you, or something that you handled by phone."
    submit_label = "Mark as handled"

    last_message_id = forms.UUIDField(widget=forms.HiddenInput)

    def get_initial(self) -> dict[str, Any]:
        return {"last_message_id": self.record.last_message_id}

    def is_available(self) -> bool:
        return self.record.awaiting_reply_since is not None

    def clean(self) -> None:
        if self.cleaned_data.get("last_message_id") != self.record.last_message_id:
            raise forms.ValidationError("A new message has arrived. Read it first.")

    def perform_action(self, *, actor: User) -> str:
        resolve_thread(patient=self.record.patient, actor=actor)
        return "Marked as handled."


class ThreadAdmin(PatientRecordAdmin):
    title = "Messages"
    description = "Each patient has one conversation with their clinician and you."
    icon = "message"
    tabs = {
        "unanswered": Tab("To answer", get_threads_awaiting_reply, "Every message is answered."),
        "all": Tab("All", lambda: Thread.objects.order_by("-last_message_at"), "No messages yet."),
    }
    list_display = ["format_patient", "format_clinician", "format_last_message", "render_status"]
    related_fields = ("patient__profile__assigned_clinician",)
    action_forms = [ReplyForm, ResolveForm]
    detail_template = "staff_console/thread.html"
    read_action = "thread.read"

    def get_record_context(self, request: HttpRequest, record: Thread) -> dict[str, Any]:
        history = get_messages(patient=record.patient).order_by("-created_at", "-id")
        return {
            "title": "Conversation",
            "status": self.render_status(record),
            "page": Paginator(history, MESSAGES_PER_PAGE).get_page(request.GET.get("page")),
        }

    @admin.display(description="Last message")
    def format_last_message(self, thread: Thread) -> str:
        return format_instant(thread.last_message_at) if thread.last_message_at else ""

    @admin.display(description="Status")
    def render_status(self, thread: Thread) -> str:
        if thread.awaiting_reply_since is None:
            return render_pill("Answered", "success")
        return render_pill("To answer", "info")

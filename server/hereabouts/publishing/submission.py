from hereabouts.events.models import Event
from hereabouts.publishing.state_machine import EventAction, apply_transition, check_action
from hereabouts.publishing.validation import check_publishable


def submit_event(event: Event) -> None:
    check_action(event, EventAction.SUBMIT)
    check_publishable(event, is_start_new=True)
    apply_transition(event, EventAction.SUBMIT)


def withdraw_event(event: Event) -> None:
    apply_transition(event, EventAction.WITHDRAW)

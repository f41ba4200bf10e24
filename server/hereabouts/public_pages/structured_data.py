from hereabouts.events.service import build_share_url
from hereabouts.organizers.profile import build_profile_url
from hereabouts.public_pages.views import EventPageView, OrganizerPageView


def build_structured_data(event: EventPageView, organizer: OrganizerPageView) -> dict[str, object]:
    """Describe an event as a https://schema.org/Event for search engines."""
    values = event.details
    status = "EventCancelled" if event.phase == "cancelled" else "EventScheduled"
    return {
        "@context": "https://schema.org",
        "@type": "Event",
        "name": values.title,
        "description": event.description,
        "url": build_share_url(event.id),
        "image": event.cover_url,
        "startDate": event.local_start.isoformat(timespec="seconds"),
        "endDate": event.local_end.isoformat(timespec="seconds"),
        "eventStatus": f"https://schema.org/{status}",
        "eventAttendanceMode": "https://schema.org/OfflineEventAttendanceMode",
        "location": {
            "@type": "Place",
            "name": values.venue_name,
            "address": values.address or values.venue_name,
            "geo": {"@type": "GeoCoordinates", "latitude": values.lat, "longitude": values.lng},
        },
        "organizer": {
            "@type": "Organization",
            "name": organizer.name,
            "url": build_profile_url(organizer.id),
        },
    }

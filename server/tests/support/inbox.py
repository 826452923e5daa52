"""Reads the notification inbox."""

EMPTY_INBOX = {"items": [], "nextCursor": None, "unreadCount": 0}


async def get_inbox(client, **parameters):
    return (await client.get("/notifications", params=parameters)).raise_for_status().json()

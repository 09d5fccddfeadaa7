from vahini.realtime.hub import SocketHub


async def test_payload_reaches_only_its_recipient():
    hub = SocketHub()
    with hub.open_subscription() as subscription:
        hub.add_recipient(subscription, "user-1")

        hub.deliver_payload('user-1 {"a": 1}\nuser-2 {"b": 2}')

        assert await subscription.take_messages() == ['{"a": 1}']


def test_overflowing_subscription_is_closed():
    hub = SocketHub()
    with hub.open_subscription() as subscription:
        hub.add_recipient(subscription, "user-1")

        hub.deliver_payload("\n".join(["user-1 {}"] * 2001))

        assert subscription.close_code == 1013

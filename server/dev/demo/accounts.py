"""The demo sign-ins. The simulator leaves these accounts to the person who tries them."""

DEMO_SIGN_INS = {
    "customer": "+201000000001",
    "restaurant": "+201000000002",
    "grocery": "+201000000003",
    "pharmacy": "+201000000004",
    "lab": "+201000000005",
    "rentals": "+201000000006",
    "captain": "+201000000007",
    "admin": "+201000000008",
}

"""What the staff CLI must know about a command before it imports the command's module."""

FEATURE_COMMANDS = {
    "orders": (
        "create-order",
        "list-orders",
        "show-order",
        "correct-order",
        "start-processing",
        "request-rescan",
        "set-status",
    ),
    "unlock": ("reissue-code", "reset-device"),
    "uploads": ("show-scan", "download-scan"),
    "meshes": ("prepare-mesh", "publish-mesh", "download-mesh"),
    "placement": ("show-placement", "reopen-placement"),
    "retention": (
        "delete-videos",
        "cancel-order",
        "list-deletions",
        "list-copies",
        "confirm-erasure",
    ),
    "staff": ("create-api-key", "list-api-keys", "revoke-api-key"),
}

COMMAND_FEATURES = {name: feature for feature, names in FEATURE_COMMANDS.items() for name in names}

# The short commands that send an email. Any other command can send one too, only more slowly.
EMAIL_COMMANDS = {
    "create-order",
    "correct-order",
    "reissue-code",
    "request-rescan",
    "reopen-placement",
}

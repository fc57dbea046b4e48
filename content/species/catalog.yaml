# Version of the catalogue that is bundled with the app and the functions.
# Set it to the current time before a release; species:publish assigns its own, later version.
revisedAt: '2026-10-01T00:00:00Z'

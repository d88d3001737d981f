"""Turns a photogrammetry export into the face-free shoulder mesh. No database, no network.

Importing `pipeline` loads trimesh and SciPy; `options` and `refusal` are cheap to import.
"""

"""Groups the dates of a passage into events, and gives each event its sentences."""

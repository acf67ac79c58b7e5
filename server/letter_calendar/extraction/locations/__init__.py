"""Lists the candidates for an event's location, scores their features and chooses one."""

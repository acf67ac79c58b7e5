"""Chooses the title of a poster or a flyer from the size, position and wording of its lines."""

"""The conditions under which a draft waits in Review, by the field that is in doubt."""

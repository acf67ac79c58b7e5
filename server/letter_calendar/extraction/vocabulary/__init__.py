r"""Word lists. Add a new noun, label or cue here.

Terms are in lower case and separated by ", " or a line break. A term can be a regular expression,
in which \x01+ stands for a date, \x02+ for a time, \x03+ for a recurrence and \x00+ for a link, a
price or a phone number. A `…_BEFORE` cue matches the end of the text before a mention, and an
`…_AFTER` cue the start of the text after it. The others match anywhere.
"""

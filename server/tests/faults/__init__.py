"""A package, so that its processes stop when its last test ends."""

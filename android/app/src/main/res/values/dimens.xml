<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="pill_radius">16dp</dimen>
</resources>

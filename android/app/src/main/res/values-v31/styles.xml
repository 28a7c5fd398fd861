<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Android 12 and later draw the launcher icon on the window's background colour. -->
    <style name="LaunchTheme" parent="@style/AppTheme" />
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Stillwell</string>
    <string name="widget_description">See your time left and check in with one tap.</string>

    <string name="signed_out">Signed out</string>
    <string name="signed_out_caption">Sign in to check in here</string>
    <string name="off">Not monitoring</string>
    <string name="off_caption">No one will be texted</string>
    <string name="active">Active</string>
    <string name="active_caption">until check-in is due</string>
    <string name="due">Due</string>
    <string name="in_grace">In grace</string>
    <string name="due_caption">until contacts are texted</string>
    <string name="alerted">Alerted</string>
    <string name="alerted_caption">You missed your check-in</string>
    <string name="paused">Paused</string>
    <string name="paused_caption">until the pause ends</string>
    <string name="unsent">Check-in not sent yet</string>

    <string name="check_in">I\'m OK</string>
    <string name="checked_in">✓ Checked in</string>
    <string name="end_pause">End pause and check in</string>
    <string name="open_app">Open Stillwell</string>
</resources>

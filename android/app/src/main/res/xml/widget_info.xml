<?xml version="1.0" encoding="utf-8"?>
<!-- The periodic update re-arms the refresh alarm, which Android cancels when exact alarms are revoked. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_pickerDescription"
    android:initialLayout="@layout/widget_system"
    android:minHeight="180dp"
    android:minWidth="180dp"
    android:previewLayout="@layout/widget_system"
    android:resizeMode="horizontal|vertical"
    android:targetCellHeight="2"
    android:targetCellWidth="3"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen" />

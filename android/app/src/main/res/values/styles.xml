<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="LightWidgetTheme" parent="@android:style/Theme.DeviceDefault.Light">
        <item name="android:colorBackground">@color/widget_light_background</item>
        <item name="android:textColorPrimary">@color/widget_light_text</item>
    </style>

    <style name="DarkWidgetTheme" parent="@android:style/Theme.DeviceDefault">
        <item name="android:colorBackground">@color/widget_dark_background</item>
        <item name="android:textColorPrimary">@color/widget_dark_text</item>
    </style>

    <style name="SystemWidgetTheme" parent="@style/LightWidgetTheme" />

    <style name="WidgetText">
        <item name="android:autoSizeMinTextSize">10dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:textColor">?android:attr/textColorPrimary</item>
    </style>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 8, each text shrinks to fit. That needs bounds that do not depend on the text, and a minimum in dp. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="10dp">

    <TextView
        android:id="@+id/pill"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="28dp"
        android:autoSizeMaxTextSize="16sp"
        android:background="@drawable/pill_neutral"
        android:maxLines="1"
        android:paddingEnd="8dp"
        android:paddingStart="8dp"
        android:text="@string/app_name"
        android:textColor="@color/pill_text_neutral"
        android:textSize="16sp"
        android:textStyle="bold" />

    <Chronometer
        android:id="@+id/countdown"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="2"
        android:autoSizeMaxTextSize="32sp"
        android:fontFeatureSettings="tnum"
        android:maxLines="1"
        android:textSize="24sp"
        android:textStyle="bold"
        android:visibility="gone" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="3"
        android:autoSizeMaxTextSize="16sp"
        android:textSize="14sp" />

    <Button
        android:id="@+id/button"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="56dp"
        android:autoSizeMaxTextSize="20sp"
        android:background="@drawable/widget_button"
        android:maxLines="2"
        android:padding="4dp"
        android:text="@string/widget_checkIn"
        android:textAllCaps="false"
        android:textColor="@android:color/white"
        android:textSize="18sp"
        android:textStyle="bold" />
</LinearLayout>

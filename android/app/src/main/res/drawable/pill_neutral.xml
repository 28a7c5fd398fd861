<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#475569" />
    <corners android:radius="@dimen/pill_radius" />
</shape>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="108"
    android:viewportWidth="108">
    <path
        android:pathData="M54,25 a29,29 0 1,0 0,58 a29,29 0 1,0 0,-58"
        android:strokeAlpha="0.3"
        android:strokeColor="#34d399"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
    <path
        android:pathData="M54,30.5 a23.5,23.5 0 1,0 0,47 a23.5,23.5 0 1,0 0,-47"
        android:strokeAlpha="0.6"
        android:strokeColor="#34d399"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M54,37 a17,17 0 1,0 0,34 a17,17 0 1,0 0,-34"
        android:strokeColor="#34d399"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M46,54.5 L51.5,60 L62,48.5"
        android:strokeColor="#34d399"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>

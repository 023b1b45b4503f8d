<?xml version="1.0" encoding="utf-8"?>
<!-- The notification icon that src/platform/locationTracker.js names. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFFFF"
        android:pathData="M3,11L21,3L13,21L11,13Z" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="46" android:viewportHeight="46">
    <group android:translateX="-9" android:translateY="-9">
        <path android:pathData="M21 50V15H45V35H21" android:strokeWidth="5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M21 35L45 15" android:strokeWidth="3.5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>

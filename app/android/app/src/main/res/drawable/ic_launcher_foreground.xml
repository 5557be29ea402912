<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="102" android:viewportHeight="102">
    <group android:translateX="19" android:translateY="19">
        <path android:pathData="M21 50V15H45V35H21" android:strokeWidth="5" android:strokeColor="#10233F" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M21 35L45 15" android:strokeWidth="3.5" android:strokeColor="#10233F" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <path android:fillColor="#FFFFFF" android:pathData="M3,22h5v12h-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M11,14h5v28h-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M19,18h5v20h-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M27,9h5v38h-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M35,2h2v52h-2z" />
    <path android:fillColor="#FFFFFF" android:pathData="M40,15h5v26h-5z" />
    <path android:fillColor="#FFFFFF" android:pathData="M48,21h5v14h-5z" />
</vector>

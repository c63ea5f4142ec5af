package app.gentledolist.widget;

import android.Manifest;
import android.content.Context;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.Binder;
import android.os.ParcelFileDescriptor;
import android.os.Process;

import com.reactnativeandroidwidget.RNWidgetImageProvider;

import java.io.FileNotFoundException;

/** The widgets' pictures show task titles. Every way of opening one ends in openFile. */
public class PrivatePictures extends RNWidgetImageProvider {
    @Override
    public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
        // An image view survives this exception, and might not survive a SecurityException.
        if (!callerShowsWidgets()) throw new FileNotFoundException("Only the home screen may read a widget.");
        return super.openFile(uri, mode);
    }

    private boolean callerShowsWidgets() {
        if (Binder.getCallingUid() == Process.myUid()) return true;

        // Only the system and its own widget hosts can hold this, and they may show any widget without asking.
        Context context = getContext();
        int binding = context.checkCallingPermission(Manifest.permission.BIND_APPWIDGET);
        if (binding == PackageManager.PERMISSION_GRANTED) return true;

        // Any app can call itself a home screen, so only the one that the user chose counts.
        Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        ResolveInfo chosen = context.getPackageManager().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
        return chosen != null && chosen.activityInfo.packageName.equals(getCallingPackage());
    }
}

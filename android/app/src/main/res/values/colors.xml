<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#007053</color>
    <color name="ic_launcher_background">#00795A</color>
</resources>

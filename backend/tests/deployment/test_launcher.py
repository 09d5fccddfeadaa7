import subprocess
import sys
from importlib.metadata import entry_points


def test_script_module_does_not_import_app():
    [script] = entry_points(group="console_scripts", name="vahini")
    code = f"import sys, {script.module}; print('vahini.app' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", code], text=True) == "False\n"
